:root {
  --header-height: 56px;
  --border: 1px solid var(--mantine-color-default-border);
}

html {
  /* Keeps a focused field clear of the sticky header and action bar. */
  scroll-padding-block: 88px;
}

body {
  overflow-wrap: anywhere;
}

.mantine-Modal-title {
  font-family: var(--mantine-font-family-headings);
  font-size: 21px;
  font-weight: 600;
}

.mantine-Modal-content,
.mantine-Notification-root {
  border: var(--border);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 13px;
}

.mantine-Table-table {
  font-variant-numeric: tabular-nums;
}

.mantine-Table-th {
  background: var(--color-surface);
  color: var(--mantine-color-dimmed);
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
}

.mantine-Pagination-control[data-active] {
  color: var(--color-on-primary);
}

.mantine-Kbd-root {
  font-family: inherit;
  font-weight: 500;
}

.mantine-Button-root .mantine-Kbd-root {
  border: 0;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: inherit;
}

[data-mantine-color-scheme='dark'] .mantine-SegmentedControl-root {
  background: var(--color-surface);
}

[data-mantine-color-scheme='dark'] .mantine-SegmentedControl-indicator {
  background: var(--mantine-color-cocoa-light);
}
