category: lost_property
images: [lost-property.svg]
sourceName: Zentrales Fundbüro Berlin
sourceUrl: https://www.berlin.de/ba-tempelhof-schoeneberg/politik-und-verwaltung/aemter/amt-fuer-buergerdienste/fundbuero/
publishedAt: 2027-01-10
