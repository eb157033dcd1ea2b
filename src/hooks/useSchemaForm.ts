import { onlineManager } from '@tanstack/react-query';
import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { getFieldErrors, ROOT_FIELD } from '@contract/validation';
import { RequestError } from '@/utils/requestError';
import { showToast } from '@/utils/toast';

type FieldName<Values> = keyof Values & string;

export interface SchemaFormOptions<Values, Output> {
  schema: v.GenericSchema<unknown, Output>;
  initialValues: Values;
  /** Maps the fields' values to the schema's input, where the two differ. */
  toInput?: (values: Values) => unknown;
  /** A rejection with the server's refusal is shown on the form. */
  onSubmit: (output: Output, values: Values) => unknown;
}

export interface SchemaForm<Values> {
  values: Values;
  /** Keyed by the schema's field names. Empty until the first submit. */
  errors: Record<string, string | undefined>;
  /** The message for the whole form. */
  formError: string | undefined;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
  reset: (values?: Values) => void;
  /** Keeps its identity between renders. */
  setValues: (update: (values: Values) => Values) => void;
  setValue: <Name extends FieldName<Values>>(
    name: Name,
    value: Values[Name],
  ) => void;
  /** Props for a `TextField`. */
  getTextProps: (name: FieldName<Values>) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
  /** Props for a control that has `value` and `onChange`. */
  getFieldProps: <Name extends FieldName<Values>>(
    name: Name,
  ) => {
    value: Values[Name];
    error?: string;
    onChange: (value: Values[Name]) => void;
  };
}

/** A formik form that is validated by a contract schema and shows the server's field errors. */
export function useSchemaForm<Values extends object, Output>({
  schema,
  initialValues,
  toInput = values => values,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  const [changeHandlers] = useState(
    () => new Map<string, (value: unknown) => void>(),
  );

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: hasSubmitted,
    validate: values => {
      const { issues = [] } = v.safeParse(schema, toInput(values));
      return getFieldErrors(issues, (key, options) =>
        t(key, { defaultValue: key, replace: options }),
      );
    },
    onSubmit: async (values, { setErrors }) => {
      try {
        await onSubmit(v.parse(schema, toInput(values)), values);
      } catch (error) {
        if (!(error instanceof RequestError)) {
          setSubmitError(t('app.errors.unexpected'));
          throw error;
        }
        if (error.fields && Object.keys(error.fields).length > 0) {
          setErrors(error.fields as FormikErrors<Values>);
        } else if (error.code !== 'offline') {
          // `useGuardedMutation` has already reported being offline, in a toast.
          setSubmitError(error.message);
        }
      }
    },
  });
  const errors = formik.errors as SchemaForm<Values>['errors'];
  const hasFieldErrors = Object.keys(errors).length > 0;

  // One handler for each field, so that memoized controls skip renders caused by other fields.
  const getChangeHandler = (name: string) => {
    const handler =
      changeHandlers.get(name) ??
      ((value: unknown) => formik.setFieldValue(name, value));
    changeHandlers.set(name, handler);
    return handler;
  };

  return {
    values: formik.values,
    errors,
    formError: hasFieldErrors
      ? (errors[ROOT_FIELD] ?? t('common.checkFields'))
      : submitError,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submit: () => {
      // Checked before validation, because fields such as a place cannot be completed offline.
      if (!onlineManager.isOnline()) {
        showToast(t('app.errors.offline'), 'error');
      } else if (!formik.isSubmitting) {
        setHasSubmitted(true);
        setSubmitError(undefined);
        formik.submitForm();
      }
    },
    reset: values => {
      setHasSubmitted(false);
      setSubmitError(undefined);
      formik.resetForm({ values });
    },
    setValues: formik.setValues,
    setValue: formik.setFieldValue,
    getTextProps: name => ({
      value: String(formik.values[name] ?? ''),
      error: errors[name],
      onChangeText: getChangeHandler(name),
    }),
    getFieldProps: name => ({
      value: formik.values[name],
      error: errors[name],
      onChange: getChangeHandler(name),
    }),
  };
}
