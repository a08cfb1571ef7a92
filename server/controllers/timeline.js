import { timelinePage } from '../models/timeline.js';

export const listTimeline = (context, query) => timelinePage(context, query);
