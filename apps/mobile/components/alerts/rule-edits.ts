import { alertKinds, type AlertKind, type AlertRule } from "@brierly/shared/schemas/alert-rule";

export function findRule(
  rules: readonly AlertRule[],
  eventId: string | null,
): AlertRule | undefined {
  return rules.find((rule) => rule.eventId === eventId);
}

/** With no rule saved, every alert is off. */
export function ruleOrBlank(rules: readonly AlertRule[], eventId: string | null): AlertRule {
  return findRule(rules, eventId) ?? { eventId, kinds: [], quietStart: null, quietEnd: null };
}

export function withoutRule(rules: readonly AlertRule[], eventId: string | null): AlertRule[] {
  return rules.filter((rule) => rule.eventId !== eventId);
}

export function withChange(
  rules: readonly AlertRule[],
  eventId: string | null,
  change: Partial<AlertRule>,
): AlertRule[] {
  return [...withoutRule(rules, eventId), { ...ruleOrBlank(rules, eventId), ...change }];
}

export function switched(kinds: readonly AlertKind[], kind: AlertKind, isOn: boolean): AlertKind[] {
  return alertKinds.filter((one) => (one === kind ? isOn : kinds.includes(one)));
}
