import { File } from 'expo-file-system'
import Picker from 'react-native-image-crop-picker'
import { checkImageSize, imageType, unreadableImage } from '../utils/chatImage.js'
import { AppError } from '../utils/errors.js'

/** `uri` shows it until `release` is called.
 * @typedef {import('../utils/chat.js').ImageFile & { uri: string, release: () => void }} PickedImage */

// Enough to read a ticket, and small enough to send on a poor signal.
const LONGEST_SIDE = 2560

/** @param {{ code?: import('react-native-image-crop-picker').PickerErrorCode }} error */
function cancelledOrThrow({ code }) {
  if (code === 'E_PICKER_CANCELLED') return null
  throw code === 'E_NO_LIBRARY_PERMISSION'
    ? new AppError('refused', 'To send a photo, allow access to your photos in Settings.')
    : unreadableImage()
}

/** @returns {Promise<PickedImage | null>} Null if none was chosen. */
export async function pickImage() {
  const picked = await Picker.openPicker({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: LONGEST_SIDE,
    compressImageMaxHeight: LONGEST_SIDE,
    compressImageQuality: 0.85,
  }).catch(cancelledOrThrow)
  if (!picked) return null
  const { path, size, width, height } = picked
  checkImageSize(size)
  const uri = path.startsWith('/') ? `file://${path}` : path
  const bytes = await new File(uri).bytes().catch(() => Promise.reject(unreadableImage()))
  // `clean` empties the picker's own folder. `cleanSingle` could delete an original that it did not copy.
  const release = () => void Picker.clean().catch(() => {})
  return { bytes, type: imageType(bytes), width, height, uri, release }
}
