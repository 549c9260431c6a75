import { useContext, type Context } from "react";

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error("This hook only works inside the app's providers.");
  return value;
}
