import { checkImageSize, IMAGE_TYPES, imageType, unreadableImage } from '../utils/chatImage.js'

/** @returns {Promise<File | undefined>} */
const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: IMAGE_TYPES.join() })
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })

/** @returns {Promise<import('./imagePicker').PickedImage | null>} */
export async function pickImage() {
  const file = await chooseFile()
  if (!file) return null
  checkImageSize(file.size)
  const [buffer, bitmap] = await Promise.all([file.arrayBuffer(), createImageBitmap(file)]).catch(() =>
    Promise.reject(unreadableImage()),
  )
  const { width, height } = bitmap
  bitmap.close()
  const bytes = new Uint8Array(buffer)
  const type = imageType(bytes)
  const uri = URL.createObjectURL(file)
  return { bytes, type, width, height, uri, release: () => URL.revokeObjectURL(uri) }
}
