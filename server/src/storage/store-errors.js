// Any other error from a store is a storage failure, which says nothing about the object.

export class ObjectMissingError extends Error {
    constructor(key) {
        super(`No object has key=${key}.`);
    }
}

export class ObjectChangedError extends Error {
    constructor(key) {
        super(`The object with key=${key} does not have the expected version.`);
    }
}
