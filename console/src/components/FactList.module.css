.list {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 16px;
  margin: 0;
  font-size: 13px;
}

.list dt {
  color: var(--mantine-color-dimmed);
}

.list dd {
  margin: 0;
}

.list del {
  color: var(--mantine-color-dimmed);
}
