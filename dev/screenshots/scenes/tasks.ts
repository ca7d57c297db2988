import {
  addSteps,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { fillField, pressButton, selectOption } from '../steps';

const list: Scene = { role: 'telecaller', path: '/tasks' };
const team = addSteps({ ...list, role: 'manager' }, selectOption('tasks.views.team'));
const assigneeSheet = addSteps(team, pressButton('tasks.list.assigneeFilter'));
const empty = overrideResponse(list, '/tasks', EMPTY_PAGE);
const newTask = addSteps(empty, pressButton('tasks.add'));
const task: Scene = { role: 'manager', path: data => `/tasks/${data.manualTaskId}` };
const longTask: Scene = { role: 'admin', path: data => `/tasks/${data.longTaskId}` };
const openMenu = pressButton('common.moreActions');
const editCommentSheet = addSteps(longTask, pressButton('tasks.comments.edit'));

export const tasks = {
  Tasks: {
    ...buildQueryScenes(list, '/tasks'),
    empty,
    noMatch: addSteps(empty, selectOption('tasks.statuses.cancelled')),
    long: { ...list, role: 'compliance' },
    done: addSteps(list, selectOption('tasks.statuses.done')),
    team,
    assigneeSheet,
    oneAssignee: addSteps(assigneeSheet, selectOption(/Imran Khan/)),
  },
  NewTask: {
    blank: newTask,
    invalid: addSteps(newTask, pressButton('tasks.form.save')),
    related: {
      role: 'telecaller',
      path: data => `/leads/${data.longLeadId}`,
      steps: [openMenu, pressButton('tasks.add')],
    },
    assigneeSheet: addSteps(newTask, pressButton('tasks.form.assignee')),
    dueSheet: addSteps(newTask, pressButton('tasks.form.dueAt')),
  },
  EditTask: {
    content: addSteps(task, openMenu, pressButton('tasks.form.editTitle')),
    long: addSteps(longTask, openMenu, pressButton('tasks.form.editTitle')),
  },
  TaskDetail: {
    ...buildQueryScenes(task, '/tasks/*'),
    loadingFromList: buildLoadingScene(addSteps(team, pressButton(/^Label the full oil drums/)), '/tasks/*'),
    long: { ...longTask, role: 'compliance' },
    automatic: { role: 'manager', path: data => `/tasks/${data.automaticTaskId}` },
    pickup: addSteps(
      { ...list, role: 'agent' },
      selectOption('tasks.statuses.open'),
      pressButton(/Rakesh Sharma/),
    ),
    rebooking: addSteps(list, pressButton(/Asha Verma/)),
    restrictedLead: overrideResponse(longTask, '/tasks/*', {
      patch: { relatedType: 'lead', canOpenRelated: false, subject: null },
    }),
    done: { role: 'manager', path: data => `/tasks/${data.doneTaskId}` },
    mentionSuggestions: addSteps(task, fillField('tasks.comments.label', '@')),
    menuSheet: addSteps(task, openMenu),
    reassignSheet: addSteps(task, openMenu, pressButton('tasks.detail.reassign')),
    cancelSheet: addSteps(task, openMenu, pressButton('tasks.cancel.action')),
    editCommentSheet,
    deleteCommentSheet: addSteps(editCommentSheet, pressButton('common.delete')),
  },
} satisfies FeatureScenes;
