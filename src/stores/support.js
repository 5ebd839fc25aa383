import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { newId } from '../api/ids'
import { fetchAnswer, fetchAnswers } from '../api/support'
import { draftOf, setDraft } from './drafts'

/** @import { AiAnswer } from '../utils/support.js' */

export const QUESTION_DRAFT = 'support'

const ANSWERS = ['supportAnswers']

export const useEarlierAnswers = () => useQuery({ queryKey: ANSWERS, queryFn: fetchAnswers }).data ?? []

/** The one question on the page, and how far it has got. */
export function useQuestion() {
  const client = useQueryClient()
  const [recalled, setRecalled] = useState(/** @type {AiAnswer | null} */ (null))
  const { mutate, reset, variables, data, error } = useMutation({
    mutationFn: fetchAnswer,
    onSuccess: () => void client.invalidateQueries({ queryKey: ANSWERS }),
    // Back in the box, so that it can be reworded and outlasts the page.
    onError: (_, { question }) => draftOf(QUESTION_DRAFT) || setDraft(QUESTION_DRAFT, question),
  })

  /** @param {{ id: string, question: string }} asked */
  function send(asked) {
    if (draftOf(QUESTION_DRAFT).trim() === asked.question) setDraft(QUESTION_DRAFT, '')
    setRecalled(null)
    mutate(asked)
  }

  return {
    question: (recalled ?? variables)?.question,
    answer: recalled ?? data,
    error,
    /** @param {string} question */
    ask: (question) => send({ id: newId(), question: question.trim() }),
    retry: () => variables && send(variables),
    /** Shows an earlier answer, or with null the start of the page. @param {AiAnswer | null} answer */
    show(answer) {
      reset()
      setRecalled(answer)
    },
  }
}
