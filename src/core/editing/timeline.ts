/** A stretch of one take, in frames. */
export interface Slice {
  readonly takeId: string;
  readonly offset: number;
  readonly frames: number;
}

export interface Range {
  readonly from: number;
  readonly to: number;
}

/** In order, with those that touch or overlap joined. Sorts `ranges` itself. */
export function merged(ranges: Range[]): Range[] {
  const result: Range[] = [];
  for (const range of ranges.sort((a, b) => a.from - b.from)) {
    const last = result[result.length - 1];
    if (last && range.from <= last.to) result[result.length - 1] = { from: last.from, to: Math.max(last.to, range.to) };
    else result.push(range);
  }
  return result;
}

interface Pair {
  readonly left: Node;
  readonly right: Node;
  readonly frames: number;
  readonly height: number;
}

type Node = Slice | Pair;

/**
 * An ordered list of slices, kept as an immutable balanced tree. A version shares all but a few nodes with its
 * parent, so thousands of versions are at hand at once, and none has to be replayed for an undo.
 */
export type Timeline = Node | null;

export const framesOf = (timeline: Timeline): number => timeline?.frames ?? 0;

/** Takes `removed` frames out at `at` and puts `added` in their place. Insert, overwrite and delete are all this. */
export function splice(timeline: Timeline, at: number, removed: number, added: readonly Slice[]): Timeline {
  return join(added.reduce<Timeline>(join, before(timeline, at)), after(timeline, at + removed));
}

/** The slices of a range, cut to it. Neighbours that continue each other come as one, so they leave no seam. */
export function slicesOf(timeline: Timeline, from = 0, to = framesOf(timeline)): Slice[] {
  const slices: Slice[] = [];
  const visit = (node: Node): void => {
    if ('left' in node) {
      visit(node.left);
      visit(node.right);
      return;
    }
    const last = slices[slices.length - 1];
    if (last?.takeId === node.takeId && last.offset + last.frames === node.offset) {
      slices[slices.length - 1] = { takeId: last.takeId, offset: last.offset, frames: last.frames + node.frames };
    } else {
      slices.push(node);
    }
  };
  const part = after(before(timeline, to), from);
  if (part) visit(part);
  return slices;
}

/** The slices with the position at which each begins. */
export function placedSlices(timeline: Timeline): { slice: Slice; at: number }[] {
  let end = 0;
  return slicesOf(timeline).map((slice) => ({ slice, at: (end += slice.frames) - slice.frames }));
}

function before(node: Timeline, at: number): Timeline {
  if (!node || at <= 0) return null;
  if (at >= node.frames) return node;
  if (!('left' in node)) return { takeId: node.takeId, offset: node.offset, frames: at };
  const middle = node.left.frames;
  return at <= middle ? before(node.left, at) : join(node.left, before(node.right, at - middle));
}

function after(node: Timeline, at: number): Timeline {
  if (!node || at >= node.frames) return null;
  if (at <= 0) return node;
  if (!('left' in node)) return { takeId: node.takeId, offset: node.offset + at, frames: node.frames - at };
  const middle = node.left.frames;
  return at >= middle ? after(node.right, at - middle) : join(after(node.left, at), node.right);
}

const heightOf = (node: Node): number => (node as Partial<Pair>).height ?? 0;

function pair(left: Node, right: Node): Pair {
  return { left, right, frames: left.frames + right.frames, height: Math.max(heightOf(left), heightOf(right)) + 1 };
}

/** The join of two AVL trees: the lower one goes down the other's edge until their heights match. */
function join(left: Timeline, right: Timeline): Timeline {
  if (!left || !right) return left ?? right;
  const lean = heightOf(left) - heightOf(right);
  if (lean > 1) return balanced((left as Pair).left, join((left as Pair).right, right)!);
  if (lean < -1) return balanced(join(left, (right as Pair).left)!, (right as Pair).right);
  return pair(left, right);
}

function balanced(left: Node, right: Node): Pair {
  const lean = heightOf(left) - heightOf(right);
  if (lean > 1) {
    const { left: outer, right: inner } = left as Pair;
    if (heightOf(outer) >= heightOf(inner)) return pair(outer, pair(inner, right));
    return pair(pair(outer, (inner as Pair).left), pair((inner as Pair).right, right));
  }
  if (lean < -1) {
    const { left: inner, right: outer } = right as Pair;
    if (heightOf(outer) >= heightOf(inner)) return pair(pair(left, inner), outer);
    return pair(pair(left, (inner as Pair).left), pair((inner as Pair).right, outer));
  }
  return pair(left, right);
}
