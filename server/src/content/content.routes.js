import { Router } from 'express';

// TODO: implement.
export const createContentRouter = (_dependencies) => Router();
