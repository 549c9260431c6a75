import { text } from "node:stream/consumers";

import { staffRoles, type StaffRole } from "@brierly/shared/schemas/staff";
import { Argument, Command, Option } from "commander";

import type { Storage } from "../dependencies";
import { listStaff, type StaffAccount } from "../repositories/staff";
import { newPassword } from "../security/passwords";
import {
  addStaff,
  changeStaffRole,
  disableStaff,
  enableStaff,
  resetStaffPassword,
} from "../services/staff/accounts";
import { withStorage } from "./storage";

interface PasswordFlags {
  passwordStdin?: boolean;
}

interface AddFlags extends PasswordFlags {
  name?: string;
  role: StaffRole;
}

/** A password is never an argument, which would stay in the shell's history. */
function passwordOption(): Option {
  return new Option(
    "--password-stdin",
    "read the password from standard input instead of making one",
  );
}

async function storePassword(
  { passwordStdin }: PasswordFlags,
  store: (storage: Storage, password: string) => Promise<unknown>,
): Promise<void> {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, "")
    : newPassword();
  await withStorage((storage) => store(storage, password));
  if (passwordStdin) return;
  console.error("The password is stored only as a hash, so copy it now:");
  console.log(password);
}

async function add(username: string, flags: AddFlags): Promise<void> {
  const { name = username, role } = flags;
  await storePassword(flags, (storage, password) =>
    addStaff(storage, { username, name, role, password }),
  );
  console.error(`"${username}" can now sign in at /console as an ${role}.`);
}

async function resetPassword(username: string, flags: PasswordFlags): Promise<void> {
  await storePassword(flags, (storage, password) =>
    resetStaffPassword(storage, username, password),
  );
  console.error(`"${username}" has a new password, and is signed out everywhere.`);
}

function describeAccount({ username, name, role, disabledAt }: StaffAccount): string {
  return `${username}  ${name}: ${role}, ${disabledAt ? `disabled ${disabledAt.toISOString()}` : "active"}`;
}

export function staffCommand(): Command {
  const command = new Command("staff").description(
    "Manage the accounts that may sign in to the console.",
  );

  command
    .command("add <username>")
    .description("Make an account and print its password, once.")
    .option("--name <name>", "the name that colleagues see")
    .addOption(
      new Option("--role <role>", "agents answer tickets; operators also change data")
        .choices(staffRoles)
        .default("agent"),
    )
    .addOption(passwordOption())
    .action(add);

  command
    .command("list")
    .description("Show each account's name, role and state.")
    .action(async () => {
      const accounts = await withStorage(({ db }) => listStaff(db));
      console.log(accounts.map(describeAccount).join("\n") || "There are no staff accounts yet.");
    });

  command
    .command("role <username>")
    .description("Change an account's role.")
    .addArgument(new Argument("<role>").choices(staffRoles))
    .action(async (username: string, role: StaffRole) => {
      await withStorage((storage) => changeStaffRole(storage, username, role));
      console.log(`"${username}" is now an ${role}.`);
    });

  command
    .command("reset-password <username>")
    .description("Give an account a new password and print it, once.")
    .addOption(passwordOption())
    .action(resetPassword);

  command
    .command("disable <username>")
    .description("Sign an account out, and refuse it from now on.")
    .action(async (username: string) => {
      await withStorage((storage) => disableStaff(storage, username));
      console.log(`Disabled "${username}".`);
    });

  command
    .command("enable <username>")
    .description("Let a disabled account sign in again.")
    .action(async (username: string) => {
      await withStorage((storage) => enableStaff(storage, username));
      console.log(`Enabled "${username}".`);
    });

  return command;
}
