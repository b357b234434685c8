import type { Idea } from '../../ideas/idea';

/** Each also names its icon and its label. */
export const IDEA_ACTIONS = ['rename', 'duplicate', 'delete'] as const;

export type IdeaAction = (typeof IDEA_ACTIONS)[number];

/** What the user asked of an idea: an action, or the menu that lists them. */
export interface IdeaRequest {
  idea: Idea;
  action: IdeaAction | 'menu';
}
