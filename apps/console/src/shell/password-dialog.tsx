import { useApiMutation } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { passwordChangeSchema } from "@brierly/shared/schemas/staff";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "../parts/button";
import { Dialog } from "../parts/dialog";
import { Input } from "../parts/fields";
import { Failure, Notice } from "../parts/notice";

const formSchema = passwordChangeSchema
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => repeated === newPassword, {
    path: ["repeated"],
    message: "must match the new password",
  });

const fields = [
  { name: "currentPassword", label: "Current password", autoComplete: "current-password" },
  { name: "newPassword", label: "New password", autoComplete: "new-password" },
  { name: "repeated", label: "Repeat it", autoComplete: "new-password" },
] as const;

function PasswordForm(): ReactElement {
  const change = useApiMutation(staffRoutes.changePassword);
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(formSchema) });
  if (change.isSuccess) {
    return (
      <Notice tone="accent">Your password is changed, and you are signed out elsewhere.</Notice>
    );
  }

  const submit = handleSubmit(({ repeated, ...body }) => change.mutate({ body }));
  return (
    <form className="stack" onSubmit={submit}>
      {fields.map(({ name, ...field }) => (
        <Input
          key={name}
          type="password"
          error={formState.errors[name]}
          {...field}
          {...register(name)}
        />
      ))}
      <Failure error={change.error} />
      <Button type="submit" variant="solid" busy={change.isPending}>
        Save password
      </Button>
    </form>
  );
}

export function PasswordDialog({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Dialog title="Change your password" onClose={onClose}>
      <PasswordForm />
    </Dialog>
  );
}
