/** The connection under every fake download. A test says how much gets through, and what then. */
export function createLine() {
  let [allowance, fault] = [Infinity, null];
  let waiting = [];

  const line = {
    delivered: 0,

    /** Lets `count` more resources through, then fails with `thenFault` or goes silent. */
    allow(count = Infinity, thenFault = null) {
      [allowance, fault] = [count, thenFault];
      const woken = waiting;
      waiting = [];
      for (const wake of woken) wake();
    },

    /** Resolves with how many of the wanted resources came, or 0 once aborted. */
    async take(wanted, signal) {
      while (allowance === 0 && !fault && !signal.aborted)
        await new Promise((wake) => {
          waiting.push(wake);
          signal.addEventListener("abort", wake);
        });
      if (signal.aborted) return 0;
      if (allowance === 0) throw Object.assign(new Error(fault), { fault });
      const count = Math.min(wanted, allowance);
      allowance -= count;
      line.delivered += count;
      return count;
    },
  };
  return line;
}
