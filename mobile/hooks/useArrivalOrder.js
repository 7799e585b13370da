import { useState } from "react";

function withArrivals(last, items) {
  const turns = new Map(last.queue.map(({ item, turn }) => [item.key, turn]));
  let { nextTurn } = last;
  const queue = items.map(item => ({ item, turn: turns.get(item.key) ?? nextTurn++ }));
  return { items, queue: queue.sort((a, b) => a.turn - b.turn), nextTurn };
}

/** Keyed items as { item, turn }, in the order in which they first appeared, so that a new one is always last. */
export function useArrivalOrder(items) {
  const [last, setLast] = useState(() => withArrivals({ queue: [], nextTurn: 1 }, items));
  if (last.items !== items) setLast(withArrivals(last, items));
  return last.queue;
}
