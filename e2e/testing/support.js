export const questionBox = (page) => page.getByRole('textbox', { name: 'Ask a question' })

export async function ask(page, question) {
  await questionBox(page).fill(question)
  await questionBox(page).press('Enter')
}
