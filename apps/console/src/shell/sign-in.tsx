import { useApiMutation } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { credentialsSchema } from "@brierly/shared/schemas/staff";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../parts/button";
import { Input } from "../parts/fields";
import { Failure, Notice } from "../parts/notice";
import { Brand } from "./brand";

export function SignIn(): ReactElement {
  const queryClient = useQueryClient();
  const signIn = useApiMutation(staffRoutes.signIn, {
    refreshes: [],
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
  });

  return (
    <main className="sign-in">
      <Brand />
      <form className="card stack" onSubmit={handleSubmit((body) => signIn.mutate({ body }))}>
        <h1>Sign in</h1>
        <Input
          label="Username"
          autoComplete="username"
          autoCapitalize="none"
          error={formState.errors.username}
          {...register("username")}
        />
        <Input
          label="Password"
          type="password"
          autoComplete="current-password"
          error={formState.errors.password}
          {...register("password")}
        />
        <Failure error={signIn.error} />
        {signIn.isSuccess && (
          <Notice tone="warning">
            This browser did not keep the session. Allow cookies, and open the console over https.
          </Notice>
        )}
        <Button type="submit" variant="solid" busy={signIn.isPending}>
          Sign in
        </Button>
      </form>
      <p className="caption">Forgotten your password? Whoever runs the server can reset it.</p>
    </main>
  );
}
