import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const REFUSAL_SCHEMA = {
    type: 'object',
    required: ['code', 'message'],
    properties: {
        code: { type: 'string', description: 'A stable kebab-case code for programs.' },
        message: { type: 'string', description: 'A sentence for the user.' },
    },
};

/** Serves GET /openapi.json, generated from the controllers and their validation schemas. Call it before `app.init`. */
export function serveOpenApiDocument(app, { publicUrl }) {
    const config = new DocumentBuilder()
        .setTitle('Waxmark API')
        .setVersion('1')
        .addServer(publicUrl)
        .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
        .addSecurityRequirements('bearer')
        .addGlobalResponse({ status: 'default', description: 'A refusal or a failure.', schema: REFUSAL_SCHEMA })
        .build();
    const document = SwaggerModule.createDocument(app, config);
    for (const [path, pathItem] of Object.entries(document.paths)) {
        pathItem.parameters = listPathParameters(path);
    }
    SwaggerModule.setup('openapi', app, document, { ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json' });
}

/** OpenAPI requires every path parameter to be declared, and @nestjs/swagger omits those that have no schema. */
function listPathParameters(path) {
    return [...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
    }));
}
