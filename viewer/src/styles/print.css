@media screen {
    .print-only {
        display: none;
    }
}

@page {
    margin: 14mm;
}

@media print {
    .screen-only,
    .modal-backdrop {
        display: none !important;
    }

    :root {
        --page: #fff;

        overflow: visible;
        font-size: 14px;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }

    /* Browsers break block layout across pages more reliably than flex or grid layout. */
    .page,
    main,
    .record,
    .item-list {
        display: block;
        min-height: 0;
    }

    main.container,
    .footer .container {
        padding-inline: 0;
    }

    .banner {
        border-radius: var(--card-radius);
    }

    .card {
        margin-top: 12px;
        break-inside: avoid;
    }

    .item-note {
        break-inside: auto;
    }

    .item-heading {
        break-after: avoid;
    }

    .media-frame {
        max-height: 108mm;
        overflow: hidden;
        padding: 0;
        background: none;
    }
}
