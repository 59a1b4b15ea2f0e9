import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { add } from 'ionicons/icons';
import { CERTIFICATE_STATUS_LABELS, certificatesApi, type Certificate } from '#models/documents/certificates.api';
import { DOCUMENT_TITLES } from '#models/documents/document';
import { Session } from '../../services/accounts/session';
import { CERTIFICATE_OPTIONS, CertificateDesk } from '../shared/documents/certificate-desk';
import { Field } from '../shared/forms/field';
import { optionsOf } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST, type BulkAction, type Filter } from '../shared/lists/list';
import { CertificateStamp } from './certificate-stamp';

@Component({
  selector: 'app-certificates',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CertificateStamp, Field, FormDialog, FORMAT_PIPES, LIST, Page],
  template: `
    <app-page heading="Certificates" [actions]="actions">
      <app-list
        #list
        noun="certificate"
        [emptyText]="
          isOffice
            ? 'Students ask for them here. To issue some unasked, tick the students under Students.'
            : 'Ask for proof of enrolment, of fees paid or of your degree, or for an ID card. Each has a code that anyone can check.'
        "
        [createLabel]="isOffice ? undefined : 'Ask for one'"
        [route]="route"
        [searchable]="isOffice"
        [filters]="isOffice ? filters : []"
        [bulk]="isOffice ? bulk : []"
        [link]="link"
        (create)="form.open()"
      >
        @if (isOffice) {
          <ng-template appColumn="Student" [of]="list" let-row>{{ row.studentName }}</ng-template>
        }
        <ng-template appColumn="Document" [of]="list" let-row>{{ titles[row.kind] }}</ng-template>
        <ng-template appColumn="Purpose" kind="desk" [of]="list" let-row>{{ row.purpose }}</ng-template>
        <ng-template appColumn="Asked" [of]="list" let-row>{{ row.requestedAt | day }}</ng-template>
        <ng-template appColumn="Serial" kind="desk" [of]="list" let-row>{{ row.serial }}</ng-template>
        <ng-template appColumn="Status" kind="end" [of]="list" let-row
          ><app-certificate-stamp [status]="row.status"
        /></ng-template>
      </app-list>
      <app-form-dialog heading="Ask for a certificate" action="Ask" [form]="form">
        <app-field name="kind" label="Document" type="select" [options]="kinds" />
        <app-field
          name="purpose"
          label="What it is for"
          optional
          hint="The records office reads it. It is not printed."
        />
      </app-form-dialog>
    </app-page>
  `,
})
export class CertificatesPage {
  private readonly desk = inject(CertificateDesk);
  protected readonly isOffice = inject(Session).can(certificatesApi.approve);
  protected readonly route = certificatesApi.list;
  protected readonly titles = DOCUMENT_TITLES;
  protected readonly kinds = CERTIFICATE_OPTIONS;
  protected readonly filters: Filter[] = [
    { name: 'status', label: 'Status', options: optionsOf(CERTIFICATE_STATUS_LABELS) },
    { name: 'kind', label: 'Document', options: CERTIFICATE_OPTIONS },
  ];
  protected readonly bulk: BulkAction<Certificate>[] = [
    { label: 'Issue', run: (rows) => this.desk.approve(rows) },
    { label: 'Refuse or revoke', danger: true, run: (rows) => this.desk.refuse(rows) },
  ];

  protected readonly form = routeForm(certificatesApi.request, {
    fields: { kind: '', purpose: '' },
    queue: () => ({ label: 'A request for a certificate' }),
    done: 'Asked for. You will be told when it is issued',
  });
  protected readonly actions: Action[] = [
    { label: 'Ask for one', icon: add, primary: true, hidden: this.isOffice, run: () => this.form.open() },
  ];
  protected readonly link = ({ id }: Certificate): string => `/certificates/${id}`;
}
