.bar {
  position: sticky;
  bottom: 0;
  z-index: 5;
  padding: 12px 24px;
  border-top: var(--border);
  background: var(--mantine-color-body);
}
