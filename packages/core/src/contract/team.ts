import * as v from 'valibot';
import { staffRoles, teamRoles } from '../rules/roles.ts';
import { endpoint } from './endpoint.ts';
import { pageOf } from './fields.ts';

const teamRole = v.picklist(teamRoles);
export type TeamRole = v.InferOutput<typeof teamRole>;

const member = v.object({
  id: v.string(),
  email: v.string(),
  name: v.nullable(v.string()),
  role: teamRole,
  /** Pickups and deliveries that are assigned to them and not yet driven. */
  openLegs: v.number(),
});
export type Member = v.InferOutput<typeof member>;

export const listTeam = endpoint({
  method: 'GET',
  path: '/api/workshop/team',
  summary: 'Everyone who works at the caller’s workshop, by name',
  access: staffRoles,
  response: pageOf(member),
});
