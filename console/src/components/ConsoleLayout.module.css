.header {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  gap: 24px;
  align-items: center;
  height: var(--header-height);
  padding: 0 20px;
  border-bottom: var(--border);
  background: var(--mantine-color-body);
}

.navigation {
  display: flex;
  flex: 1;
  align-self: stretch;
  overflow-x: auto;
  scrollbar-width: none;
}

.link {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  padding: 0 14px;
  color: var(--mantine-color-dimmed);
  font-size: 14px;
  font-weight: 500;
  text-decoration: none;
  outline-offset: -4px;
}

.link:hover {
  color: var(--mantine-color-text);
}

.link[aria-current='page'] {
  box-shadow: inset 0 -3px var(--mantine-primary-color-filled);
  color: var(--mantine-color-anchor);
}

@media (max-width: 1100px) {
  .header {
    gap: 12px;
  }

  .link {
    padding: 0 10px;
  }

  .link svg {
    display: none;
  }
}
