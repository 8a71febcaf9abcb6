category: everyday
images: [corner-shop.svg]
sourceName: Berliner Ladenöffnungsgesetz
sourceUrl: https://gesetze.berlin.de/perma?j=L%C3%96G_BE
publishedAt: 2027-01-10
