// A hall can have a thousand seats, and only those on screen need laying out.
li {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 64px;
}

li > .grow {
  flex-basis: 6rem;
}

.seat {
  min-inline-size: 1.75rem;
  font-size: var(--text-large);
  font-variant-numeric: lining-nums tabular-nums;
  text-align: end;
}

.present {
  --tone: var(--good);
}

.absent {
  --tone: var(--bad);
}

.footer {
  flex: 1;

  > .button {
    flex: 1 0 auto;
    padding-inline: 10px;
  }
}

.state {
  flex: 99 1 18rem;
}
