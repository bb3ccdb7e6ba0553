import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import * as v from 'valibot';

import { refusalFor } from '@domain/contract/fields';

import { useWords } from '@/i18n/Words';
import { showToast } from '@/stores/toast';

import type { Failure, Outcome } from './useAction';

interface FormOptions<Values, Schema extends v.GenericSchema> {
  /** The callable's own schema, or a pick of it, so that the form and the server agree. */
  schema: Schema;
  initialValues: Values;
  /** A failure in its outcome is shown beside the field that it names, or else as `failure`. */
  onSubmit(values: v.InferOutput<Schema>): Promise<Outcome<unknown> | void> | void;
}

type TextKey<Values> = { [K in keyof Values]: Values[K] extends string ? K : never }[keyof Values] &
  string;

export function useForm<Values extends FormikValues, Schema extends v.GenericSchema>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Schema>) {
  const { format } = useWords();
  const [refused, setRefused] = useState<Failure | null>(null);
  const isSubmitting = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
      const errors = issues.map(refusalFor).map((each) => [each.field, format.failure(each)]);
      return Object.fromEntries(errors) as FormikErrors<Values>;
    },
    async onSubmit(values) {
      setRefused(null);
      const outcome = await onSubmit(v.parse(schema, values));
      if (outcome && !outcome.ok) setRefused(outcome.failure);
    },
  });

  function set<K extends keyof Values & string>(name: K, value: Values[K]): void {
    setRefused(null);
    void formik.setFieldValue(name, value);
  }

  function errorOf(name: keyof Values & string): string | undefined {
    if (refused?.field === name) return format.failure(refused);
    return formik.touched[name] ? (formik.errors[name] as string | undefined) : undefined;
  }

  return {
    values: formik.values,
    dirty: formik.dirty,
    pending: formik.isSubmitting,
    failure: refused?.field && refused.field in formik.values ? null : refused,
    set,
    errorOf,
    submit() {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      void formik.submitForm().finally(() => (isSubmitting.current = false));
    },
    /** The props of an `Input` for that field. */
    input: (name: TextKey<Values>) => ({
      value: formik.values[name] as string,
      error: errorOf(name),
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
      // Passing through an empty field is not a mistake yet.
      onBlur: () => void (formik.values[name] && formik.setFieldTouched(name)),
    }),
  };
}

/** For `then`: says that it worked and closes the sheet, or leaves the failure to the form. */
export const closing = (onClose: () => void, success: string) => (outcome: Outcome<unknown>) => {
  if (outcome.ok) {
    showToast(success);
    onClose();
  }
  return outcome;
};
