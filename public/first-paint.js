// A file of its own, because the content security policy allows no inline script. It keeps to old syntax, since it
// must run in browsers that cannot run the app, and would show them a blank screen.
if (!(window.CSS && CSS.supports('color', 'color-mix(in srgb, red, red)') && [].toSorted))
  location.replace('/too-old.html');

// Puts back the look that the app last applied, so that a dark theme never starts with a white flash.
{
  const saved = sessionStorage.getItem('campus.look') || localStorage.getItem('campus.look');
  const { theme = 'system', textScale = 1, accent = 'forest' } = JSON.parse(saved) || {};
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
