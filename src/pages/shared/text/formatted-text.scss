@use 'temml/dist/Temml-Local.css';

app-formatted-text {
  display: block;
  min-inline-size: 0;
  overflow-wrap: anywhere;
  // Maths can be placed far outside its line, where it would cover the app's own controls.
  contain: paint;

  :is(p, ul, ol, dl, pre, blockquote, figure, hr, .scroll-x) {
    margin: 0 0 0.75em;
  }
  :is(h1, h2, h3, h4, h5, h6) {
    margin-block: 1.25em 0.4em;
    font-size: 1rem;
  }
  :is(h1, h2) {
    font-size: var(--text-large);
  }
  > :first-child:not(span) {
    margin-block-start: 0;
  }
  > :last-child:not(span),
  blockquote > :last-child:not(span) {
    margin-block-end: 0;
  }
  :is(ul, ol) {
    padding-inline-start: 1.5em;
  }
  blockquote {
    padding-inline-start: 12px;
    border-inline-start: 3px solid var(--rule);
    color: var(--ink-soft);
  }
  pre {
    padding: 8px 12px;
    border-radius: var(--radius);
    background: var(--wash);
    white-space: pre-wrap;
  }
  img {
    max-inline-size: 100%;
    // Diagrams are often black on nothing.
    background: #fff;
  }
  table {
    border-collapse: collapse;
    overflow-wrap: normal;
  }
  :is(th, td) {
    padding: 6px 10px;
    border: var(--hairline);
    text-align: start;
  }
  math {
    font-size: 1.1em;
  }
  .scroll-x:has(> math) {
    padding-block: 4px;
  }
}
