// Runs before the first paint, so that the page never flashes in the other appearance.
const appearance = JSON.parse(localStorage.getItem('appearance'))?.state.appearance ?? 'system';
if (appearance !== 'system') document.documentElement.style.colorScheme = appearance;
