export const SMALL_PHONE = { width: 320, height: 568 }

/** Changes the browser's own setting, as a reader would: 2 is 200%. */
export async function setTextScale(page, scale) {
  const browser = await page.context().newCDPSession(page)
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
}

/** Text and controls that leave the screen or their card sideways, and lists left with too little height. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const faults = []
    const inFront = [...document.querySelectorAll('#root *, [role=dialog] *')].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('svg'),
    )
    const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)
    const name = (element) => element.ariaLabel || element.textContent.slice(0, 40)

    function frameOf(element) {
      let frame
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, borderRightWidth, textOverflow } = getComputedStyle(parent)
        if (overflowX === 'auto' || textOverflow === 'ellipsis') return null
        if (overflowX === 'hidden' || parseFloat(borderRightWidth)) frame ??= parent
      }
      return frame
    }

    for (const element of inFront.filter((one) => hasText(one) || one.matches('button, input, textarea'))) {
      const frame = frameOf(element)?.getBoundingClientRect()
      const { left, right } = element.getBoundingClientRect()
      if (frame && (left < Math.max(frame.left, 0) - 1 || right > Math.min(frame.right, innerWidth) + 1))
        faults.push(`"${name(element)}" sticks out sideways`)
    }

    const main = inFront.find((element) => element.matches('main'))
    const lists = inFront.filter((one) => main?.contains(one) && getComputedStyle(one).overflowY === 'auto')
    const room = Math.max(0, ...lists.map((list) => list.clientHeight))
    if (room < innerHeight / 3) faults.push(`only ${room}px of the page scrolls`)
    return faults
  })
