import { useState } from 'react';
import { getRandomValues } from '@/lib/device/random';
import { generatePassword, type Recipe } from './recipe';

type Made = { recipeKey: string; password: string | undefined };

const keyOf = (recipe: Recipe | undefined): string => JSON.stringify(recipe ?? null);

function make(recipe: Recipe | undefined): Made {
  return {
    recipeKey: keyOf(recipe),
    password: recipe && generatePassword(recipe, getRandomValues),
  };
}

/** The only place a password is held. It changes with the recipe, and goes with the screen. */
export function usePassword(recipe: Recipe | undefined): {
  password: string | undefined;
  regenerate: () => void;
} {
  const [made, setMade] = useState(() => make(recipe));
  // Set during render, so that no frame shows a password that breaks the choices beside it.
  if (made.recipeKey !== keyOf(recipe)) setMade(make(recipe));
  return { password: made.password, regenerate: () => setMade(make(recipe)) };
}
