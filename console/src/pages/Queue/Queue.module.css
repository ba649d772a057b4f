.page {
  display: grid;
  grid-template-columns: 296px minmax(0, 1fr);
  height: calc(100dvh - var(--header-height));
}

.list {
  padding: 20px 10px;
  overflow-y: auto;
  border-right: var(--border);
  background: var(--color-surface);
}

.item {
  display: flex;
  padding: 10px;
  border: 1px solid transparent;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
  scroll-margin: 60px;
}

.item:hover {
  background: var(--color-surface-variant);
}

.item[aria-current='page'] {
  border: var(--border);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-xs);
}

.review {
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  scroll-padding-bottom: 88px;
  container-type: inline-size;
}

.columns {
  display: grid;
  flex: 1;
  gap: 20px 28px;
  align-content: start;
  align-items: start;
  padding: 20px 24px 24px;
}

.heading {
  grid-column: 1 / -1;
}

@container (560px <= width < 940px) {
  .columns {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }

  .columns > :last-child {
    grid-column: 1 / -1;
  }
}

@container (min-width: 940px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 4.3fr) minmax(0, 3.4fr);
  }
}

@media (max-width: 760px) {
  .page {
    display: block;
    height: auto;
  }

  .list {
    max-height: 220px;
    border-bottom: var(--border);
  }

  .review {
    overflow-y: visible;
  }
}
