import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";

const DRAFTS = "support-drafts";

interface KeptForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  clear(): void;
}

/**
 * A form whose text is still there after leaving the screen. The draft waits in the account's
 * cache, so it is never written to the device and goes at sign-out.
 */
export function useKeptForm<Values extends FieldValues>(
  name: string,
  resolver: Resolver<Values>,
  empty: DefaultValues<Values>,
): KeptForm<Values> {
  const queryClient = useQueryClient();
  const form = useForm<Values>({
    resolver,
    defaultValues: queryClient.getQueryData<DefaultValues<Values>>([DRAFTS, name]) ?? empty,
  });
  const { subscribe } = form;

  useEffect(() => {
    queryClient.setQueryDefaults([DRAFTS], { gcTime: Infinity });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => queryClient.setQueryData([DRAFTS, name], { ...values }),
    });
  }, [queryClient, subscribe, name]);

  function clear(): void {
    form.reset(empty);
    queryClient.removeQueries({ queryKey: [DRAFTS, name] });
  }

  return { form, clear };
}
