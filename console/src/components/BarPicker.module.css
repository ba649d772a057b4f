.option {
  display: flex;
  width: 100%;
  padding: 8px;
  border-radius: var(--mantine-radius-md);
  outline-offset: -2px;
}

.option:hover,
.option:focus-visible {
  background: var(--color-surface);
}
