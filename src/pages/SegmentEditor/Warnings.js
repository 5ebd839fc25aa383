import { useValues } from '../../components/form/useFormField'
import { Notice } from '../../components/Notice'
import { readSegmentForm } from '../../utils/segmentForm.js'
import { segmentWarnings } from '../../utils/segmentWarnings.js'

/** @param {{ context: import('../../utils/segmentForm.js').SegmentContext }} props */
export function Warnings({ context }) {
  const { drafts } = readSegmentForm(useValues(), context)
  return segmentWarnings(drafts, context.others).map((warning) => (
    <Notice key={warning} tone="warning">
      {warning}
    </Notice>
  ))
}
