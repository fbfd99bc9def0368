// SKELETON: the owning feature replaces this file.
import { Router } from 'express';

export function createConsultsRouter() {
	return Router();
}
