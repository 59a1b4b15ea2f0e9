// Puts back the look that the app last applied, so that a dark theme never starts with a white flash.
// A file of its own, because the content security policy allows no inline script.
{
  const { theme = 'system', textScale = 1, accent = 'forest' } = JSON.parse(localStorage.getItem('campus.look')) ?? {};
  const root = document.documentElement;
  const dark = theme === 'system' ? matchMedia('(prefers-color-scheme: dark)').matches : theme === 'dark';
  root.classList.toggle('dark', dark);
  root.dataset.accent = accent;
  root.style.setProperty('--text-scale', textScale);
}

// The first use of Intl loads the locale's data, which is slow. The page has nothing else to do while the app loads.
setTimeout(() => {
  new Intl.NumberFormat('en').format(0);
  new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', dateStyle: 'long' }).format(0);
});
