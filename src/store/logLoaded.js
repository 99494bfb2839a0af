import { createAction } from '@reduxjs/toolkit';

export const logLoaded = createAction('log/loaded');
