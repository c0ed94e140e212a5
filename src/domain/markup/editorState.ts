/** The markup editor as a reducer. A drag draws; a tap selects; a drag of the selection changes it. */
import { getDistance, type Point } from '../strokes';
import {
  isMarkTouched,
  listHandles,
  MAX_MARK_COUNT,
  MAX_POINT_COUNT,
  moveMark,
  type Mark,
  type MarkShape,
  type PhotoMetrics,
} from './marks';

/** The fraction of the touch tolerance that a finger must move before a tap becomes a drag. */
const DRAG_THRESHOLD = 0.3;

type DragTarget =
  | { kind: 'new' }
  | { kind: 'mark'; markIndex: number }
  | { kind: 'handle'; markIndex: number; pointIndex: number };

interface Touch {
  points: [Point, ...Point[]];
  target: DragTarget;
  /** The mark that a tap would select. */
  touchedIndex: number | null;
  dragDistance: number;
  isDrag: boolean;
}

export interface EditorState {
  marks: Mark[];
  undoStack: Mark[][];
  redoStack: Mark[][];
  tool: MarkShape;
  color: string;
  selectedIndex: number | null;
  touch: Touch | null;
  /** Set while the text of a new mark, at this point, is being typed. */
  newTextPoint: Point | null;
}

export type EditorAction =
  | { type: 'startTouch'; point: Point; photo: PhotoMetrics; tolerance: number }
  | { type: 'loadMarks'; marks: Mark[] }
  | { type: 'moveTouch'; point: Point }
  | { type: 'chooseTool'; tool: MarkShape }
  | { type: 'chooseColor'; color: string }
  | { type: 'addText' | 'changeText'; text: string }
  | { type: 'endTouch' | 'cancelText' | 'deleteSelection' | 'undo' | 'redo' };

export function createEditorState(marks: Mark[], color: string): EditorState {
  return {
    marks,
    undoStack: [],
    redoStack: [],
    tool: 'arrow',
    color,
    selectedIndex: null,
    touch: null,
    newTextPoint: null,
  };
}

function changeMark(marks: Mark[], index: number | null, change: (mark: Mark) => Mark): Mark[] {
  return marks.map((mark, markIndex) => (markIndex === index ? change(mark) : mark));
}

/** Returns the marks with the effect of the current drag. */
export function listVisibleMarks({ marks, touch, tool, color }: EditorState): Mark[] {
  if (!touch?.isDrag) {
    return marks;
  }
  const { target, points } = touch;
  const start = points[0];
  const end = points.at(-1) ?? start;
  switch (target.kind) {
    case 'mark':
      return changeMark(marks, target.markIndex, mark => moveMark(mark, start, end));
    case 'handle':
      return changeMark(marks, target.markIndex, mark => ({
        ...mark,
        points: mark.points.map((point, index) => (index === target.pointIndex ? end : point)),
      }));
    case 'new':
      if (tool === 'text' || marks.length >= MAX_MARK_COUNT) {
        return marks;
      }
      return [
        ...marks,
        {
          shape: tool,
          color,
          points: tool === 'freehand' ? points.slice(0, MAX_POINT_COUNT) : [start, end],
          text: '',
        },
      ];
  }
}

function commitMarks(state: EditorState, marks: Mark[]): EditorState {
  return marks === state.marks
    ? state
    : { ...state, marks, undoStack: [...state.undoStack, state.marks], redoStack: [] };
}

function startTouch(
  state: EditorState,
  { point, photo, tolerance }: Extract<EditorAction, { type: 'startTouch' }>,
): EditorState {
  const { marks, selectedIndex, tool } = state;
  // The text tool selects only text, so that a label can go at the tail of an arrow.
  const isSelectable = (mark: Mark) => tool !== 'text' || mark.shape === 'text';
  const topIndex = marks
    .map(mark => isSelectable(mark) && isMarkTouched(mark, point, photo, tolerance))
    .lastIndexOf(true);
  const selection = selectedIndex === null ? undefined : marks[selectedIndex];

  function findTarget(): DragTarget {
    if (selection && selectedIndex !== null) {
      const pointIndex = listHandles(selection).findIndex(
        handle => getDistance(handle, point) <= tolerance,
      );
      if (pointIndex >= 0) {
        return { kind: 'handle', markIndex: selectedIndex, pointIndex };
      }
      if (isMarkTouched(selection, point, photo, tolerance)) {
        return { kind: 'mark', markIndex: selectedIndex };
      }
    }
    // The text tool draws nothing by dragging, so it moves a label without selecting it first.
    return tool === 'text' && topIndex >= 0
      ? { kind: 'mark', markIndex: topIndex }
      : { kind: 'new' };
  }

  const touch: Touch = {
    points: [point],
    target: findTarget(),
    touchedIndex: topIndex >= 0 ? topIndex : null,
    dragDistance: tolerance * DRAG_THRESHOLD,
    isDrag: false,
  };
  return { ...state, touch };
}

function moveTouch(state: EditorState, point: Point): EditorState {
  const { touch } = state;
  if (touch === null) {
    return state;
  }
  const isDrag = touch.isDrag || getDistance(touch.points[0], point) > touch.dragDistance;
  return {
    ...state,
    touch: { ...touch, isDrag, points: [...touch.points, point] },
    selectedIndex: isDrag && touch.target.kind === 'new' ? null : state.selectedIndex,
  };
}

function endTouch(state: EditorState): EditorState {
  const { touch } = state;
  if (touch === null) {
    return state;
  }
  if (touch.isDrag) {
    return { ...commitMarks(state, listVisibleMarks(state)), touch: null };
  }
  const addsText =
    state.tool === 'text' && touch.touchedIndex === null && state.marks.length < MAX_MARK_COUNT;
  return {
    ...state,
    touch: null,
    selectedIndex: touch.touchedIndex,
    newTextPoint: addsText ? touch.points[0] : null,
  };
}

function changeSelection(state: EditorState, changes: Partial<Mark>): EditorState {
  if (state.selectedIndex === null) {
    return state;
  }
  const marks = changeMark(state.marks, state.selectedIndex, mark => ({ ...mark, ...changes }));
  return commitMarks(state, marks);
}

/** Takes the marks from the top of stack `source`, and puts the current ones on `destination`. */
function restoreMarks(
  state: EditorState,
  source: 'undoStack' | 'redoStack',
  destination: 'undoStack' | 'redoStack',
): EditorState {
  const marks = state[source].at(-1);
  if (marks === undefined) {
    return state;
  }
  return {
    ...state,
    marks,
    selectedIndex: null,
    [source]: state[source].slice(0, -1),
    [destination]: [...state[destination], state.marks],
  };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'loadMarks':
      // Newly saved marks never replace edits in progress.
      return state.undoStack.length > 0 ? state : { ...state, marks: action.marks };
    case 'startTouch':
      return startTouch(state, action);
    case 'moveTouch':
      return moveTouch(state, action.point);
    case 'endTouch':
      return endTouch(state);
    case 'chooseTool':
      return { ...state, tool: action.tool, selectedIndex: null };
    case 'chooseColor':
      return { ...changeSelection(state, { color: action.color }), color: action.color };
    case 'addText': {
      const { newTextPoint, color, marks } = state;
      if (newTextPoint === null) {
        return state;
      }
      const mark: Mark = { shape: 'text', color, points: [newTextPoint], text: action.text };
      return { ...commitMarks(state, [...marks, mark]), newTextPoint: null };
    }
    case 'changeText':
      return changeSelection(state, { text: action.text });
    case 'cancelText':
      return { ...state, newTextPoint: null };
    case 'deleteSelection': {
      const marks = state.marks.filter((_, index) => index !== state.selectedIndex);
      return { ...commitMarks(state, marks), selectedIndex: null };
    }
    case 'undo':
      return restoreMarks(state, 'undoStack', 'redoStack');
    case 'redo':
      return restoreMarks(state, 'redoStack', 'undoStack');
  }
}
