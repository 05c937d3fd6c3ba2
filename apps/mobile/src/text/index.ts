export * from '@yaylov/common/text';
