import type * as Phone from './announce';

const lingerMs = 3000;
let clearing: ReturnType<typeof setTimeout> | undefined;

// The live region is in public/index.html, since one added late is not watched.
export const announce: typeof Phone.announce = (text) => {
  const region = document.getElementById('announcer');
  region?.replaceChildren(text);
  clearTimeout(clearing);
  clearing = setTimeout(() => region?.replaceChildren(), lingerMs);
};
