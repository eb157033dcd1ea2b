import type { ComponentProps, ReactElement } from 'react';

import { usePage } from '../pageContext';

interface StepFormProps {
  /** `step` identifies the submitted form to the route. */
  hiddenValues: { step: 'email' | 'code' | 'confirm' } & Record<string, string>;
  field?: ComponentProps<'input'> & { label: string };
  error?: string;
  submitLabel: string;
  isDestructive?: boolean;
}

function Field({
  label,
  error,
  ...inputProps
}: ComponentProps<'input'> & { label: string; error?: string }): ReactElement {
  return (
    <>
      <label htmlFor="field">{label}</label>
      <input
        {...inputProps}
        id="field"
        required
        aria-invalid={error !== undefined}
        aria-describedby={error && 'field-error'}
      />
      {error && (
        <p id="field-error" className="error" role="alert">
          {error}
        </p>
      )}
    </>
  );
}

/** A form with at most one visible field. */
export default function StepForm({
  hiddenValues,
  field,
  error,
  submitLabel,
  isDestructive = false,
}: StepFormProps): ReactElement {
  const { publicUrl, language } = usePage();
  return (
    <form method="post" action={`${publicUrl}/delete-account?lang=${language}`}>
      {Object.entries(hiddenValues).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      {field && <Field {...field} error={error} />}
      <button className={isDestructive ? 'button destructive' : 'button'}>
        {submitLabel}
      </button>
    </form>
  );
}
