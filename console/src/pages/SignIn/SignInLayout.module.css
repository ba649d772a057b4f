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
  padding: 48px;
  background: var(--mantine-color-cocoa-light);
  color: var(--mantine-color-cocoa-light-color);
  text-align: center;
}

.wrappers {
  display: flex;
  margin-bottom: 56px;
}

.wrappers > * {
  border-radius: 8px;
  box-shadow: var(--mantine-shadow-xl);
}

.wrappers > :first-child {
  transform: translate(24px, 20px) rotate(-12deg) scale(0.88);
}

.wrappers > :nth-child(2) {
  z-index: 1;
}

.wrappers > :last-child {
  transform: translate(-24px, 20px) rotate(12deg) scale(0.88);
}
