import { Router } from 'express';

// TODO: implement.
export const createConsoleRouter = (_dependencies) => Router();
