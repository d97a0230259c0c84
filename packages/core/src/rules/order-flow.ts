import { orderProblems } from '../messages/order-problems.ts';
import { problems } from '../messages/problems.ts';
import { refuse } from '../problem.ts';
import type { Condition } from './conditions.ts';
import type { Action, OrderFacts, ReturnMethod, Status } from './order.ts';
import { isStaff, type Actor, type Role } from './roles.ts';
import { automaticTransitions, transitions, type Party, type Transition } from './transitions.ts';
import { waitingFor } from './waiting-for.ts';

export interface Command {
  action: Action;
  choice?: ReturnMethod;
}

const actsAs = (role: Role, party: Party) =>
  role === party || (isStaff(role) && (party === 'staff' || party === 'driver'));

const isMeantFor = (role: Role, transition: Transition) =>
  transition.by.some((party) => actsAs(role, party));

const firstUnmet = (order: OrderFacts, conditions: readonly Condition[] = []) =>
  conditions.find((condition) => !condition.holds(order));

const hasTheLeg = (order: OrderFacts, actor: Actor) =>
  actor.role !== 'driver' || order.driverId === actor.id;

function openTransitions(order: OrderFacts, actor: Actor): Transition[] {
  if (!hasTheLeg(order, actor)) return [];
  return transitions.filter(
    (transition) =>
      transition.from.includes(order.status) &&
      isMeantFor(actor.role, transition) &&
      !firstUnmet(order, transition.when),
  );
}

/** What this person can do with the order now. */
export function optionsFor(order: OrderFacts, actor: Actor) {
  const open = openTransitions(order, actor);
  return {
    actions: [...new Set(open.map(({ action }) => action))],
    returnChoices: [...new Set(open.flatMap(({ choice }) => choice ?? []))],
  };
}

/** The status that a command leads to. Refuses what the table does not list, and says why. */
export function decide(order: OrderFacts, actor: Actor, command: Command): Status {
  const matches = ({ action, choice }: Transition) =>
    action === command.action && choice === command.choice;
  const open = openTransitions(order, actor).find(matches);
  if (open) return open.to ?? order.status;

  const forRole = transitions.filter((each) => matches(each) && isMeantFor(actor.role, each));
  if (forRole.length === 0 || !hasTheLeg(order, actor)) refuse(problems.forbidden);
  const reason = forRole
    .filter(({ from }) => from.includes(order.status))
    .map(({ when }) => firstUnmet(order, when)?.otherwise)
    .find(Boolean);
  return refuse(reason ?? orderProblems.wrongState(waitingFor(order)));
}

export const automaticTransitionOf = (order: OrderFacts) =>
  automaticTransitions.find(({ from, when }) => from === order.status && !firstUnmet(order, when));
