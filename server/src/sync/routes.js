// SKELETON: the owning feature replaces this file.
import { Router } from 'express';

export function createSyncRouter() {
	return Router();
}
