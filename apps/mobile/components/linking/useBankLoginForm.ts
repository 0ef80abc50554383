import { zodResolver } from "@hookform/resolvers/zod";
import {
  bankLoginSchema,
  matchesLoginIdFormat,
  type BankLogin,
  type LoginIdField,
} from "@tsuzuri/shared";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useForm } from "react-hook-form";
import { useFormSubmit } from "@/hooks/useFormSubmit";

/**
 * The only holder of a bank login on the device. It is cleared when the screen loses focus.
 * `saveLogin` must not use `useMutation`, whose cache would retain the login as its variables.
 */
export function useBankLoginForm(
  loginIdField: LoginIdField,
  saveLogin: (login: BankLogin) => Promise<void>,
) {
  const loginIdSchema = bankLoginSchema.shape.loginId.refine((loginId) =>
    matchesLoginIdFormat(loginId, loginIdField),
  );
  const form = useForm({
    defaultValues: { loginId: "", password: "" },
    resolver: zodResolver(bankLoginSchema.extend({ loginId: loginIdSchema })),
  });
  const { control, reset, setFocus } = form;

  useFocusEffect(useCallback(() => () => reset(), [reset]));

  return { control, setFocus, loginIdField, submission: useFormSubmit(form, saveLogin) };
}

export type BankLoginForm = ReturnType<typeof useBankLoginForm>;
