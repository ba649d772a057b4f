.page {
  display: flex;
  min-height: 100vh;
}

.artwork {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 48px;
  background: var(--mantine-color-cocoa-light);
  color: var(--mantine-color-cocoa-light-color);
  text-align: center;
}
