import { Bind, Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';

import { ApiError, NotFoundError } from './api-error.js';

export const idSchema = z.guid('An id must be a UUID.').toLowerCase();

export function createValidationPipe() {
    return new StandardSchemaValidationPipe({
        exceptionFactory: ([issue]) =>
            new ApiError(400, 'invalid-input', issue.message, { details: { field: issue.path?.join('.') } }),
    });
}

/** Nest's Bind, plus the parameter metadata without which @nestjs/swagger omits the validation schemas. */
export function Arguments(...parameterDecorators) {
    return (target, key, descriptor) => {
        Reflect.defineMetadata(
            'design:paramtypes',
            parameterDecorators.map(() => Object),
            target,
            key,
        );
        return Bind(...parameterDecorators)(target, key, descriptor);
    };
}

/** The `:id` path parameter. A value that is not a UUID identifies nothing, so it gets a 404. */
export function IdParam(resourceName) {
    return Param('id', {
        transform(value) {
            const { success, data } = idSchema.safeParse(value);
            if (!success) {
                throw new NotFoundError(resourceName);
            }
            return data;
        },
    });
}
