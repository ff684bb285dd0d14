/** The keyframes with which something can appear. */
export const entrances = {
  pop: {
    '0%': { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.4 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  drop: { '0%': { transform: [{ translateY: -20 }] }, '100%': { transform: [{ translateY: 0 }] } },
  rise: { '0%': { transform: [{ translateY: 96 }] }, '100%': { transform: [{ translateY: 0 }] } },
};
