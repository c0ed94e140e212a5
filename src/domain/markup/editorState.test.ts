import { createEditorState, reduceEditorState } from './editorState';
import { getMarkSizes, layOutLabel, MAX_MARK_COUNT, MAX_POINT_COUNT } from './marks';

const RED = '#FF3B30';
const SIZE = { width: 1000, height: 1000 };
const PHOTO = { ...SIZE, ...getMarkSizes(SIZE), measureText: text => text.length * 30 };

const toPoints = pairs => pairs.map(([x, y]) => ({ x, y }));
const buildMark = (shape, pairs, text = '') => ({
  shape,
  color: RED,
  points: toPoints(pairs),
  text,
});
const CIRCLE = buildMark('circle', [
  [100, 100],
  [500, 500],
]);

function touch(...pairs) {
  const [start, ...points] = toPoints(pairs);
  return [
    { type: 'startTouch', point: start, photo: PHOTO, tolerance: 40 },
    ...points.map(point => ({ type: 'moveTouch', point })),
    { type: 'endTouch' },
  ];
}

function runEditor(marks, ...actions) {
  return actions.flat().reduce(reduceEditorState, createEditorState(marks, RED));
}

const selectCircle = touch([100, 300]);
const chooseTool = tool => ({ type: 'chooseTool', tool });

it('draws an arrow from the start of a drag to its end', () => {
  const { marks } = runEditor([], touch([10, 10], [50, 90], [200, 300]));
  expect(marks).toEqual([
    buildMark('arrow', [
      [10, 10],
      [200, 300],
    ]),
  ]);
});

it('draws nothing for a tap with an unsteady finger', () => {
  expect(runEditor([], touch([10, 10], [14, 12])).marks).toEqual([]);
});

it('draws a new mark when a drag starts on an unselected one', () => {
  expect(runEditor([CIRCLE], touch([100, 300], [700, 700])).marks).toHaveLength(2);
});

it('does not select a circle by a tap inside it', () => {
  expect(runEditor([CIRCLE], touch([300, 300])).selectedIndex).toBeNull();
});

it('moves the selected mark', () => {
  const { marks } = runEditor([CIRCLE], selectCircle, touch([100, 300], [200, 350]));
  expect(marks).toEqual([
    buildMark('circle', [
      [200, 150],
      [600, 550],
    ]),
  ]);
});

it('resizes the selected mark by its handle', () => {
  const { marks } = runEditor([CIRCLE], selectCircle, touch([505, 495], [800, 600]));
  expect(marks).toEqual([
    buildMark('circle', [
      [100, 100],
      [800, 600],
    ]),
  ]);
});

it('recolours the selected mark', () => {
  const { marks } = runEditor([CIRCLE], selectCircle, { type: 'chooseColor', color: '#000000' });
  expect(marks).toEqual([{ ...CIRCLE, color: '#000000' }]);
});

it('places text where the user tapped', () => {
  const { marks } = runEditor([], chooseTool('text'), touch([400, 600]), {
    type: 'addText',
    text: 'Leak',
  });
  expect(marks).toEqual([buildMark('text', [[400, 600]], 'Leak')]);
});

it('starts a label on another mark instead of selecting that mark', () => {
  expect(runEditor([CIRCLE], chooseTool('text'), selectCircle).newTextPoint).toEqual({
    x: 100,
    y: 300,
  });
});

it('undoes a deletion', () => {
  const { marks } = runEditor(
    [CIRCLE],
    selectCircle,
    { type: 'deleteSelection' },
    { type: 'undo' },
  );
  expect(marks).toEqual([CIRCLE]);
});

it('redoes what was undone', () => {
  const { marks } = runEditor([], touch([0, 0], [90, 90]), { type: 'undo' }, { type: 'redo' });
  expect(marks).toHaveLength(1);
});

it('has nothing to redo after a new mark', () => {
  const state = runEditor([], touch([0, 0], [90, 90]), { type: 'undo' }, touch([5, 5], [70, 70]));
  expect(state.redoStack).toEqual([]);
});

it('loads marks that are saved after it opened', () => {
  expect(runEditor([], { type: 'loadMarks', marks: [CIRCLE] }).marks).toEqual([CIRCLE]);
});

it('keeps edits in progress when other marks are saved', () => {
  const { marks } = runEditor([], touch([0, 0], [90, 90]), { type: 'loadMarks', marks: [CIRCLE] });
  expect(marks.map(mark => mark.shape)).toEqual(['arrow']);
});

it('keeps a long line within the point limit of the server', () => {
  const pairs = Array.from({ length: MAX_POINT_COUNT + 50 }, (_, index) => [index % 1000, 0]);
  const { marks } = runEditor([], chooseTool('freehand'), touch(...pairs));
  expect(marks[0].points).toHaveLength(MAX_POINT_COUNT);
});

it('adds no mark past the mark limit of the server', () => {
  const { marks } = runEditor(Array(MAX_MARK_COUNT).fill(CIRCLE), touch([900, 900], [700, 900]));
  expect(marks).toHaveLength(MAX_MARK_COUNT);
});

it('wraps a long label and keeps it inside the photo', () => {
  const mark = buildMark('text', [[990, 990]], `The hose is split ${'x'.repeat(40)}`);
  const { box, lines } = layOutLabel(mark, PHOTO);
  expect(lines).toHaveLength(3);
  expect([box.x + box.width, box.y + box.height]).toEqual([SIZE.width, SIZE.height]);
});
