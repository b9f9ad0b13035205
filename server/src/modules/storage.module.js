import { Global, Module } from '@nestjs/common';

const providers = [];

@Global()
@Module({ controllers: [], providers, exports: providers })
export class StorageModule {}
