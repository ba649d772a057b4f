import { Router } from 'express';

export function createConsoleRouter() {
  return Router();
}
