import { forbidden, notFound, signedOut } from '@turnkey/domain/errors';
import { isOthersDraft, may } from '@turnkey/domain/rights';
import { Project } from '../models/Project.js';
import { User } from '../models/User.js';
import { findRecord } from '../models/watched.js';
import { viewerOf } from './members.js';

/** A route's `target` finds the record that `:id` names. The record carries its `projectId`. */
export const projectTarget = async (id) => ({ projectId: id });
export const recordTarget = (Model) => (id) => findRecord(Model, id);

export const loadProject = (id) => Project.findById(id).lean();

/**
 * The one place where a request is let in or turned away. Outsiders learn nothing, not even that
 * the record exists; a member without the route's right is told so.
 */
export async function admit(route, { userId, params }, findProject = loadProject) {
  if (route.public) return {};
  if (!route.target) {
    const user = await User.findById(userId).lean();
    if (!user) throw signedOut();
    return { user };
  }

  const target = await route.target(params.id);
  const project = target && (await findProject(target.projectId));
  const viewer = project && viewerOf(project, userId);
  if (!viewer && !(await User.exists({ _id: userId }))) throw signedOut();
  if (!viewer || isOthersDraft(viewer, target)) throw notFound();
  if (!may(viewer, route.needs, target)) throw forbidden();
  return { project, viewer, target };
}
