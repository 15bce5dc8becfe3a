import * as z from 'zod';
import { idField } from './fields';

export const imageKeyField = idField;
export const uploadedImageSchema = z.object({ imageKey: imageKeyField });
export const imageQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });

export type UploadedImage = z.infer<typeof uploadedImageSchema>;
export type ImageSize = z.infer<typeof imageQuery>['size'];
